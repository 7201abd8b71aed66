enum ScreenRole {
  unassigned
  kiosk
  kitchen
  scoreboard
}

model Screen {
  id               String     @id @default(uuid()) @db.Uuid
  venueId          String     @db.Uuid
  name             String
  role             ScreenRole @default(unassigned)
  stationId        String?    @db.Uuid
  /// Taps queued at these stations are still taken after the screen has been moved.
  formerStationIds String[]   @default([]) @db.Uuid
  leagueIds        String[]   @default([]) @db.Uuid
  soundOn          Boolean    @default(true)
  /// Null once unpaired. The row stays, to name the screen in past check-ins.
  tokenHash        String?    @unique
  configVersion    Int        @default(1)
  /// The socket that the screen last opened, until that socket closes.
  connectionId     String?
  /// What the tablet last said of itself: a ScreenHealth.
  health           Json?
  lastSeenAt       DateTime   @db.Timestamptz(3)
  pairedAt         DateTime   @db.Timestamptz(3)

  venue        Venue         @relation(fields: [venueId], references: [id], onDelete: Cascade)
  station      Station?      @relation(fields: [stationId], references: [id], onDelete: SetNull)
  pairingCodes PairingCode[]

  @@index([venueId])
}

model PairingCode {
  id         String   @id @default(uuid()) @db.Uuid
  venueId    String   @db.Uuid
  codeHash   String   @unique
  /// The screen that used the code.
  screenId   String?  @db.Uuid
  /// The screen whose place that one takes.
  replacesId String?  @db.Uuid
  expiresAt  DateTime @db.Timestamptz(3)
  venue      Venue    @relation(fields: [venueId], references: [id], onDelete: Cascade)
  screen     Screen?  @relation(fields: [screenId], references: [id], onDelete: Cascade)
}

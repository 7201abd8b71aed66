enum EntitlementType {
  booking
  membership
  pass
}

enum EntitlementStatus {
  active
  expired
  suspended
}

model Guest {
  id              String    @id @default(uuid()) @db.Uuid
  venueId         String    @db.Uuid
  name            String
  /// The name without case or accents, to search and sort by.
  searchName      String
  email           String?
  phone           String?
  memberNumber    String?
  qrCode          String
  dateOfBirth     DateTime? @db.Date
  termsAcceptedAt DateTime? @db.Timestamptz(3)
  termsVersion    Int?
  createdAt       DateTime  @db.Timestamptz(3)
  /// A checksum of what a file last said of this row, so that importing that again undoes no later edit.
  importDigest    Int?
  /// An erased guest is an anonymous row that only keeps totals right.
  erasedAt        DateTime? @db.Timestamptz(3)

  venue         Venue          @relation(fields: [venueId], references: [id], onDelete: Cascade)
  entitlements  Entitlement[]
  checkIns      CheckIn[]
  orders        CounterOrder[]
  friendships   OrderFriend[]
  registrations Registration[]
  formerly      FormerIdentity[]

  @@unique([venueId, qrCode])
  @@index([venueId, searchName, id])
}

model Entitlement {
  id           String            @id @default(uuid()) @db.Uuid
  venueId      String            @db.Uuid
  guestId      String            @db.Uuid
  type         EntitlementType
  label        String
  validFrom    DateTime          @db.Timestamptz(3)
  validTo      DateTime          @db.Timestamptz(3)
  /// When a booking made in the dashboard begins. It is valid from a little earlier.
  startsAt     DateTime?         @db.Timestamptz(3)
  visitsLeft   Int?
  status       EntitlementStatus @default(active)
  createdAt    DateTime          @db.Timestamptz(3)
  /// A checksum of what a file last said of this row, so that importing that again undoes no later edit.
  importDigest Int?
  guest        Guest             @relation(fields: [guestId], references: [id], onDelete: Cascade)
  checkIns     CheckIn[]

  @@index([guestId])
  @@index([venueId, type, validFrom])
}

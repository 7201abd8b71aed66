model Invitation {
  id        String    @id @default(uuid()) @db.Uuid
  venueId   String    @db.Uuid
  role      StaffRole
  tokenHash String    @unique
  expiresAt DateTime  @db.Timestamptz(3)
  venue     Venue     @relation(fields: [venueId], references: [id], onDelete: Cascade)

  @@index([venueId])
}

model Invitation {
  id           String    @id @default(uuid()) @db.Uuid
  venueId      String    @db.Uuid
  /// Who it is meant for, to tell invitations apart.
  name         String
  role         StaffRole
  tokenHash    String    @unique
  invitedById  String
  /// Kept until the link expires, so that accepting twice joins once.
  acceptedById String?
  expiresAt    DateTime  @db.Timestamptz(3)
  venue        Venue     @relation(fields: [venueId], references: [id], onDelete: Cascade)
  invitedBy    User      @relation("sent", fields: [invitedById], references: [id], onDelete: Cascade)
  acceptedBy   User?     @relation("accepted", fields: [acceptedById], references: [id], onDelete: Cascade)

  @@index([venueId])
}

/// A one-time link to choose a new password. An account has at most one.
model ResetLink {
  userId     String   @id
  tokenHash  String   @unique
  /// Null when the server's operator made it.
  issuedById String?
  expiresAt  DateTime @db.Timestamptz(3)
  user       User     @relation("holder", fields: [userId], references: [id], onDelete: Cascade)
  issuedBy   User?    @relation("issuer", fields: [issuedById], references: [id], onDelete: Cascade)
}

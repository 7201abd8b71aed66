enum CheckInStatus {
  done
  pending_staff
  approved
  rejected
}

enum ReferralReason {
  duplicate
  suspended
  not_yet_valid
  no_visits
  expired
  no_entitlement
}

model CheckIn {
  id            String          @id @db.Uuid
  venueId       String          @db.Uuid
  guestId       String          @db.Uuid
  entitlementId String?         @db.Uuid
  deviceId      String?         @db.Uuid
  status        CheckInStatus
  reason        ReferralReason?
  /// Whether it took a visit from the entitlement, which undoing gives back.
  spentVisit    Boolean         @default(false)
  /// Later attempts that were answered with this referral, so that their retries are too.
  joinedIds     String[]        @default([]) @db.Uuid
  createdAt     DateTime        @db.Timestamptz(3)
  decidedAt     DateTime?       @db.Timestamptz(3)
  /// The name of the person or screen that decided. Null when the referral expired.
  decidedBy     String?
  /// An undone check-in is also rejected, so the status alone says who was admitted.
  undoneAt      DateTime?       @db.Timestamptz(3)
  guest         Guest           @relation(fields: [guestId], references: [id], onDelete: Cascade)
  entitlement   Entitlement?    @relation(fields: [entitlementId], references: [id], onDelete: SetNull)

  @@index([guestId, createdAt])
  @@index([venueId, createdAt])
}

model League {
  id      String @id @default(uuid()) @db.Uuid
  venueId String @db.Uuid
  name    String
  venue   Venue  @relation(fields: [venueId], references: [id], onDelete: Cascade)

  @@index([venueId])
}

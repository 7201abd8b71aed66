model Station {
  id                String    @id @default(uuid()) @db.Uuid
  venueId           String    @db.Uuid
  name              String
  amberAfterSeconds Int       @default(300)
  redAfterSeconds   Int       @default(600)
  /// A removed station stays, to name its past tickets.
  removedAt         DateTime? @db.Timestamptz(3)
  venue             Venue     @relation(fields: [venueId], references: [id], onDelete: Cascade)
  screens           Screen[]

  @@index([venueId])
}

model MenuCategory {
  id       String @id @default(uuid()) @db.Uuid
  venueId  String @db.Uuid
  name     String
  position Int
  venue    Venue  @relation(fields: [venueId], references: [id], onDelete: Cascade)

  @@index([venueId])
}

model KitchenOrder {
  id        String   @id @db.Uuid
  venueId   String   @db.Uuid
  number    Int
  label     String
  createdAt DateTime @db.Timestamptz(3)
  venue     Venue    @relation(fields: [venueId], references: [id], onDelete: Cascade)

  @@index([venueId, createdAt])
}

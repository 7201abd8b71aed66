/// Who a guest's duplicate was before the two were merged, so that a file which still lists it adds nobody.
model FormerIdentity {
  id           String  @id @db.Uuid
  guestId      String  @db.Uuid
  name         String
  email        String?
  phone        String?
  memberNumber String?
  qrCode       String
  guest        Guest   @relation(fields: [guestId], references: [id], onDelete: Cascade)

  @@index([guestId])
}

enum StaffRole {
  owner
  manager
  front_desk
  scorer
}

model Venue {
  id            String   @id @default(uuid()) @db.Uuid
  name          String
  timeZone      String
  country       String
  currency      String
  /// Set by the first sale, after which stored amounts would be misread in another currency.
  currencyFixed Boolean  @default(false)
  staffPinHash  String?
  logoHash      String?
  termsVersion  Int      @default(1)
  nightlyStart  String   @default("03:00")
  nightlyEnd    String   @default("05:00")
  /// Counts the changes that all of the venue's screens must hear of.
  configVersion Int      @default(0)
  createdAt     DateTime @db.Timestamptz(3)

  logo          VenueLogo?
  terms         Terms[]
  staff         StaffMember[]
  invitations   Invitation[]
  apiKeys       ApiKey[]
  screens       Screen[]
  pairingCodes  PairingCode[]
  guests        Guest[]
  products      Product[]
  orderNumbers  OrderNumberRun?
  counterOrders CounterOrder[]
  stations      Station[]
  menu          MenuCategory[]
  kitchenOrders KitchenOrder[]
  leagues       League[]
}

model VenueLogo {
  venueId String @id @db.Uuid
  png     Bytes
  venue   Venue  @relation(fields: [venueId], references: [id], onDelete: Cascade)
}

model Terms {
  venueId   String   @db.Uuid
  version   Int
  body      String
  createdAt DateTime @db.Timestamptz(3)
  venue     Venue    @relation(fields: [venueId], references: [id], onDelete: Cascade)

  @@id([venueId, version])
}

model StaffMember {
  id        String    @id @default(uuid()) @db.Uuid
  venueId   String    @db.Uuid
  userId    String
  role      StaffRole
  createdAt DateTime  @db.Timestamptz(3)
  venue     Venue     @relation(fields: [venueId], references: [id], onDelete: Cascade)
  user      User      @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@unique([userId, venueId])
  @@index([venueId])
}

model ApiKey {
  id        String   @id @default(uuid()) @db.Uuid
  venueId   String   @db.Uuid
  name      String
  keyHash   String   @unique
  /// The key's last characters, to tell keys apart.
  ending    String
  createdAt DateTime @db.Timestamptz(3)
  venue     Venue    @relation(fields: [venueId], references: [id], onDelete: Cascade)

  @@index([venueId])
}

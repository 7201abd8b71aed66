enum ProductKind {
  visit
  pack
}

enum OrderStatus {
  unpaid
  paid
  cancelled
}

/// A kiosk's registration request, kept so that its retry finds the same guest.
model Registration {
  screenId  String   @db.Uuid
  id        String   @db.Uuid
  guestId   String   @db.Uuid
  /// False when the name and contact were those of an existing guest.
  madeGuest Boolean  @default(false)
  createdAt DateTime @db.Timestamptz(3)
  guest     Guest    @relation(fields: [guestId], references: [id], onDelete: Cascade)

  @@id([screenId, id])
}

model Product {
  id         String         @id @default(uuid()) @db.Uuid
  venueId    String         @db.Uuid
  name       String
  kind       ProductKind
  visits     Int
  priceMinor Int
  validDays  Int
  position   Int
  archivedAt DateTime?      @db.Timestamptz(3)
  venue      Venue          @relation(fields: [venueId], references: [id], onDelete: Cascade)
  orders     CounterOrder[]

  @@index([venueId])
}

/// The run of numbers that kiosk and till orders share. It starts again each trading day.
model OrderNumberRun {
  venueId     String @id @db.Uuid
  tradingDate String
  lastNumber  Int
  venue       Venue  @relation(fields: [venueId], references: [id], onDelete: Cascade)
}

model CounterOrder {
  id          String        @id @db.Uuid
  venueId     String        @db.Uuid
  number      Int
  guestId     String        @db.Uuid
  productId   String        @db.Uuid
  /// The product as it was sold, whatever is done to it later.
  productName String
  visits      Int
  validDays   Int
  /// The buyer and their friends.
  people      Int
  totalMinor  Int
  status      OrderStatus   @default(unpaid)
  createdAt   DateTime      @db.Timestamptz(3)
  /// When it was paid or cancelled.
  settledAt   DateTime?     @db.Timestamptz(3)
  venue       Venue         @relation(fields: [venueId], references: [id], onDelete: Cascade)
  guest       Guest         @relation(fields: [guestId], references: [id], onDelete: Cascade)
  product     Product       @relation(fields: [productId], references: [id], onDelete: Cascade)
  friends     OrderFriend[]

  @@index([venueId, createdAt])
  @@index([venueId, status, createdAt])
  @@index([guestId])
}

model OrderFriend {
  orderId  String       @db.Uuid
  position Int
  name     String
  /// An email or phone number, in the form that Guest stores.
  contact  String
  /// Set when the order is paid.
  guestId  String?      @db.Uuid
  order    CounterOrder @relation(fields: [orderId], references: [id], onDelete: Cascade)
  guest    Guest?       @relation(fields: [guestId], references: [id], onDelete: SetNull)

  @@id([orderId, position])
  @@index([guestId])
}

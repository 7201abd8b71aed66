enum TicketStatus {
  open
  bumped
  recalled
}

model Station {
  id                String     @id @default(uuid()) @db.Uuid
  venueId           String     @db.Uuid
  name              String
  amberAfterSeconds Int        @default(300)
  redAfterSeconds   Int        @default(600)
  /// A removed station stays, to name its past tickets.
  removedAt         DateTime?  @db.Timestamptz(3)
  venue             Venue      @relation(fields: [venueId], references: [id], onDelete: Cascade)
  screens           Screen[]
  menuItems         MenuItem[]
  tickets           Ticket[]

  @@index([venueId])
}

model MenuCategory {
  id       String     @id @default(uuid()) @db.Uuid
  venueId  String     @db.Uuid
  name     String
  position Int
  venue    Venue      @relation(fields: [venueId], references: [id], onDelete: Cascade)
  items    MenuItem[]

  @@index([venueId])
}

model MenuItem {
  id           String       @id @default(uuid()) @db.Uuid
  venueId      String       @db.Uuid
  categoryId   String       @db.Uuid
  stationId    String       @db.Uuid
  name         String
  priceMinor   Int
  soldOut      Boolean      @default(false)
  /// A list of OptionGroup, which is only ever read and saved whole.
  optionGroups Json
  category     MenuCategory @relation(fields: [categoryId], references: [id], onDelete: Cascade)
  station      Station      @relation(fields: [stationId], references: [id], onDelete: Cascade)

  @@index([categoryId])
  @@index([stationId])
}

model KitchenOrder {
  id        String    @id @db.Uuid
  venueId   String    @db.Uuid
  number    Int
  label     String
  createdAt DateTime  @db.Timestamptz(3)
  /// When the till last handed it over.
  servedAt  DateTime? @db.Timestamptz(3)
  venue     Venue     @relation(fields: [venueId], references: [id], onDelete: Cascade)
  tickets   Ticket[]

  @@index([venueId, createdAt])
}

model Ticket {
  id            String       @id @db.Uuid
  venueId       String       @db.Uuid
  orderId       String       @db.Uuid
  stationId     String       @db.Uuid
  /// The request that made it: the order's own id, or that of a later addition.
  requestId     String       @db.Uuid
  /// Its place among that request's tickets.
  position      Int
  status        TicketStatus @default(open)
  /// Every line is wholly voided.
  cancelled     Boolean      @default(false)
  version       Int          @default(1)
  receivedAt    DateTime     @db.Timestamptz(3)
  /// Null while open or recalled, and never before `receivedAt`.
  bumpedAt      DateTime?    @db.Timestamptz(3)
  /// The time on the latest closing bump or recall, as its screen gave it.
  turnedAt      DateTime?    @db.Timestamptz(3)
  closedItemIds String[]     @default([]) @db.Uuid
  tapIds        String[]     @default([]) @db.Uuid
  ignoredTapIds String[]     @default([]) @db.Uuid
  order         KitchenOrder @relation(fields: [orderId], references: [id], onDelete: Cascade)
  station       Station      @relation(fields: [stationId], references: [id], onDelete: Cascade)
  items         TicketItem[]

  @@unique([requestId, position])
  @@index([venueId, bumpedAt])
  @@index([venueId, receivedAt])
  @@index([orderId])
}

model TicketItem {
  id         String    @id @db.Uuid
  ticketId   String    @db.Uuid
  position   Int
  name       String
  qty        Int
  voidedQty  Int       @default(0)
  options    String[]  @default([])
  note       String?
  /// For one, with its options. Null when another till sent it.
  priceMinor Int?
  bumpedAt   DateTime? @db.Timestamptz(3)
  ticket     Ticket    @relation(fields: [ticketId], references: [id], onDelete: Cascade)

  @@index([ticketId])
}

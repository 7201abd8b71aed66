-- With these, reports read indexes alone. An ordinary check-in writes to neither.
CREATE INDEX "CheckIn_unusual_idx" ON "CheckIn" ("venueId", "createdAt") INCLUDE ("status", "reason")
  WHERE "status" <> 'done';
CREATE INDEX "CounterOrder_paid_idx" ON "CounterOrder" ("venueId", "settledAt") INCLUDE ("productId", "people", "totalMinor")
  WHERE "status" = 'paid';

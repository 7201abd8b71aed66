-- Finds a guest where they were only typed in as someone's friend.
CREATE INDEX "OrderFriend_unlinked_idx" ON "OrderFriend" ("contact") WHERE "guestId" IS NULL;

enum TieBreaker {
  goal_difference
  goals_for
  head_to_head
  wins
}

enum MatchStatus {
  scheduled
  live
  finished
}

enum Side {
  home
  away
}

model League {
  id           String       @id @default(uuid()) @db.Uuid
  venueId      String       @db.Uuid
  name         String
  winPoints    Int          @default(3)
  drawPoints   Int          @default(1)
  lossPoints   Int          @default(0)
  tieBreakers  TieBreaker[] @default([goal_difference, goals_for])
  forfeitGoals Int          @default(3)
  matchMinutes Int          @default(40)
  venue        Venue        @relation(fields: [venueId], references: [id], onDelete: Cascade)
  teams        Team[]
  matches      Match[]

  @@index([venueId])
}

model Team {
  id          String       @id @default(uuid()) @db.Uuid
  leagueId    String       @db.Uuid
  name        String
  /// The name without its letter case and spacing.
  nameKey     String
  colour      String
  league      League       @relation(fields: [leagueId], references: [id], onDelete: Cascade)
  homeMatches Match[]      @relation("home")
  awayMatches Match[]      @relation("away")
  adjustments Adjustment[]

  @@unique([leagueId, nameKey])
}

model Match {
  id             String      @id @default(uuid()) @db.Uuid
  venueId        String      @db.Uuid
  leagueId       String      @db.Uuid
  homeTeamId     String      @db.Uuid
  awayTeamId     String      @db.Uuid
  startAt        DateTime    @db.Timestamptz(3)
  pitch          String?
  status         MatchStatus
  postponed      Boolean
  homeScore      Int
  awayScore      Int
  forfeitedBy    Side?
  /// Whole milliseconds at `clockUpdatedAt`. An Int would overflow on a match left running for a month.
  clockMs        Float
  clockRunning   Boolean
  clockUpdatedAt DateTime    @db.Timestamptz(3)
  /// The teams and time that a file gave, so that its row is recognised after a move or a change of name.
  importKey      String?
  version        Int
  league         League      @relation(fields: [leagueId], references: [id], onDelete: Cascade)
  homeTeam       Team        @relation("home", fields: [homeTeamId], references: [id], onDelete: Cascade)
  awayTeam       Team        @relation("away", fields: [awayTeamId], references: [id], onDelete: Cascade)
  goals          Goal[]

  @@index([leagueId, startAt])
  @@index([venueId, status, startAt])
  @@index([homeTeamId])
  @@index([awayTeamId])
}

model Goal {
  id        String   @id @db.Uuid
  matchId   String   @db.Uuid
  side      Side
  enteredBy String
  scoredAt  DateTime @db.Timestamptz(3)
  /// An undone goal stays, so that a late retry can't score it again.
  undone    Boolean  @default(false)
  match     Match    @relation(fields: [matchId], references: [id], onDelete: Cascade)

  @@index([matchId])
}

model Adjustment {
  id        String   @id @default(uuid()) @db.Uuid
  teamId    String   @db.Uuid
  points    Int
  reason    String
  createdAt DateTime @db.Timestamptz(3)
  team      Team     @relation(fields: [teamId], references: [id], onDelete: Cascade)

  @@index([teamId])
}

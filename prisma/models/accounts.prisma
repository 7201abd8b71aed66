// better-auth owns these four tables.

model User {
  id            String        @id
  name          String
  email         String        @unique
  emailVerified Boolean       @default(false)
  image         String?
  createdAt     DateTime      @db.Timestamptz(3)
  updatedAt     DateTime      @updatedAt @db.Timestamptz(3)
  sessions      Session[]
  accounts      Account[]
  posts         StaffMember[]

  invitationsSent     Invitation[] @relation("sent")
  invitationsAccepted Invitation[] @relation("accepted")
  resetLink           ResetLink?   @relation("holder")
  resetLinksIssued    ResetLink[]  @relation("issuer")
}

model Session {
  id            String   @id
  userId        String
  token         String   @unique
  /// Which of the account's venues this browser is working in.
  activeVenueId String?  @db.Uuid
  ipAddress     String?
  userAgent     String?
  expiresAt     DateTime @db.Timestamptz(3)
  createdAt     DateTime @db.Timestamptz(3)
  updatedAt     DateTime @updatedAt @db.Timestamptz(3)
  user          User     @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId])
}

model Account {
  id                    String    @id
  userId                String
  accountId             String
  providerId            String
  password              String?
  accessToken           String?
  refreshToken          String?
  idToken               String?
  scope                 String?
  accessTokenExpiresAt  DateTime? @db.Timestamptz(3)
  refreshTokenExpiresAt DateTime? @db.Timestamptz(3)
  createdAt             DateTime  @db.Timestamptz(3)
  updatedAt             DateTime  @updatedAt @db.Timestamptz(3)
  user                  User      @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId])
}

model Verification {
  id         String   @id
  identifier String
  value      String
  expiresAt  DateTime @db.Timestamptz(3)
  createdAt  DateTime @db.Timestamptz(3)
  updatedAt  DateTime @updatedAt @db.Timestamptz(3)

  @@index([identifier])
}

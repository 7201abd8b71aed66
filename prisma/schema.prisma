// Each feature's models are in models/. The SQL in migrations/ makes the tables, and also holds
// the checks and the partial and expression indexes. A test keeps the two in step.

generator client {
  provider = "prisma-client"
  output   = "../src/generated/prisma"
}

datasource db {
  provider = "postgresql"
}

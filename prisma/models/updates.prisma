enum ReleaseKind {
  /// Code to run.
  manifest
  /// An order to go back to the code that the app was built with.
  directive
}

enum TabletPlatform {
  ios
  android
}

/// Releases are only ever added. Screens get the newest one for their runtime version.
model Release {
  id             String      @id @db.Uuid
  runtimeVersion String
  kind           ReleaseKind
  note           String
  createdAt      DateTime    @db.Timestamptz(3)

  parts ReleasePart[]

  @@unique([runtimeVersion, createdAt])
}

model ReleasePart {
  releaseId String         @db.Uuid
  platform  TabletPlatform
  /// JSON, kept as text because the signature is of these exact bytes.
  body      String
  signature String
  release   Release        @relation(fields: [releaseId], references: [id], onDelete: Cascade)

  @@id([releaseId, platform])
}

/// A bundle, font, image or sound, stored once however many releases use it.
model ReleaseAsset {
  hash        String @id
  contentType String
  gzipped     Bytes
}

/// One kind of crash on one day. It has no relation and no time of day, so nothing ties it to a venue or a screen.
model ErrorTally {
  day         DateTime @db.Date
  /// A hash of the report.
  fingerprint String
  name        String
  message     String
  frames      String[]
  os          String
  appVersion  String
  updateId    String?  @db.Uuid
  count       Int      @default(1)

  @@id([day, fingerprint])
}

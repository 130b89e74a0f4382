<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <link rel="icon" href="data:," />
  <title>Ridevane</title>
  <p>Returning to Ridevane…</p>
</html>

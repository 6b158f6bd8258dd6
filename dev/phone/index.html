<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Nearkeep</title>
    <link rel="stylesheet" href="/phone/index.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/phone/index.js"></script>
  </body>
</html>

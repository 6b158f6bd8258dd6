<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <title>Nearkeep preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/panel/index.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/panel/index.js"></script>
  </body>
</html>

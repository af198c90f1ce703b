<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Okolo preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <iframe id="phone" title="Okolo" src="./phone.html"></iframe>
    <aside id="panel"></aside>
  </body>
</html>

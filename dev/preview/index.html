<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Vizita preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame.css" />
  </head>
  <body>
    <div class="phone">
      <div class="status-bar" aria-hidden="true">9:41</div>
      <iframe src="./app.html" title="Vizita"></iframe>
      <div class="home-bar"></div>
    </div>
    <aside></aside>
    <script type="module" src="./frame.tsx"></script>
  </body>
</html>

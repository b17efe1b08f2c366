<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Lantern Harbor</title>
  </head>
  <body>
    <h1>Lantern Harbor</h1>
    <p>Sail between the docks and deliver lanterns before the night festival begins.</p>
    <h2>Downloads</h2>
    <ul>
      <li><a href="../files/lantern-harbor.pdf">Lantern Harbor and more</a></li>
      <li><a href="../files/lantern-harbor-rules.pdf" hreflang="en">Rulebook</a></li>
    </ul>
  </body>
</html>

<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Lipcue</title>
    <link rel="icon" href="/logo.svg" />
    <!-- NativeWind reads this style sheet as soon as its module loads. -->
    <link rel="stylesheet" href="./base.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>

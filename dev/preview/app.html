<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Niyam</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        flex-direction: column;
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #16171a;
      }
      * {
        scrollbar-width: none;
      }
      ::selection {
        background: #0ecb8155;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>

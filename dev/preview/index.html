<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Niyam preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./controls.css" />
  </head>
  <body>
    <iframe title="Niyam"></iframe>
    <aside>
      <h1>Dev controls</h1>
      <button id="load-sample">Load a year of sample data</button>
      <button id="reset">Reset to a fresh install</button>
      <button id="fail-write">Fail the next write</button>
      <label><input id="offline" type="checkbox" /> Offline</label>
      <label><input id="deny-notifications" type="checkbox" /> Deny notifications</label>
      <h1>Test login for Settings › Sync</h1>
      <code id="test-email"></code>
      <code id="test-password"></code>
    </aside>
    <script type="module" src="./controls.ts"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Earsheet preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#dcdfeb, #05060c);
        font:
          14px 'Inter-Regular',
          sans-serif;
      }
      body {
        margin: 0;
      }
      #root {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        align-items: flex-start;
        gap: 32px;
        padding: 24px;
      }
      iframe {
        max-width: 100%;
        max-height: calc(100vh - 48px);
        border: 0;
        border-radius: 28px;
        box-shadow: 0 12px 48px rgb(14 17 32 / 25%);
      }
      aside {
        display: grid;
        gap: 10px;
        width: 260px;
      }
      h1 {
        margin: 0;
        font:
          18px 'Inter-Bold',
          sans-serif;
      }
      label {
        display: flex;
        justify-content: space-between;
        align-items: center;
      }
      select,
      button {
        padding: 6px 10px;
        font: inherit;
      }
      select {
        width: 120px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./controlPanel.tsx"></script>
  </body>
</html>

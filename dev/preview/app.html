<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Earsheet</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        /* Unlike `hidden`, this cannot scroll to a sheet that is below the window. */
        overflow: clip;
      }
      html {
        color-scheme: light dark;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-items: center;
        background: light-dark(#ffffff, #0e1120);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <picture
        ><source
          media="(prefers-color-scheme: dark)"
          srcset="
            ../../ios/Earsheet/Images.xcassets/SplashLogo.imageset/logo-dark.svg
          " />
        <img
          src="../../ios/Earsheet/Images.xcassets/SplashLogo.imageset/logo.svg"
          alt=""
          width="120"
      /></picture>
    </div>
    <script type="module" src="./app.tsx"></script>
  </body>
</html>

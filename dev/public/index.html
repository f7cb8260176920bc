<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wristfolio</title>
    <link rel="icon" href="/favicon.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        color-scheme: light dark;
        background: light-dark(#ffffff, #0f172a);
        -webkit-font-smoothing: antialiased;
        -webkit-tap-highlight-color: transparent;
      }
      body {
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
      #root {
        display: flex;
      }
      /* The splash screen. */
      #root:empty,
      .splash {
        background: url('/favicon.svg') center / 88px no-repeat;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

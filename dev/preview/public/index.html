<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        overflow: hidden;
        background: #ddd6c1;
      }
      html body {
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        /* Keeps modals, which have a fixed position, within the phone's width. */
        transform: translateX(0);
      }
      #root {
        display: flex;
      }
      /*
       * A phone keeps the layout of a covered screen. Under `display: none`, FlashList would
       * measure its rows as empty and mount hundreds more.
       */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #000;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

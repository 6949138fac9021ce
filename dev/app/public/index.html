<!doctype html>
<html lang="ru">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <title>Ботам</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
        background: light-dark(#f4f1f8, #15100e);
      }
      /* The transform keeps sheets and dialogs, which are fixed to the page, within the phone's width too. */
      html body {
        max-width: 420px;
        margin: 0 auto;
        overflow: hidden;
        transform: translateX(0);
        box-shadow: 0 0 40px rgb(46 58 89 / 20%);
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its layout, as on a phone. Under `display: none` FlashList would mount every row. */
      [style*='display: none']:has(> [aria-hidden='true']) {
        display: flex !important;
        &,
        [style*='visibility'] {
          visibility: hidden !important;
        }
      }
      /* A phone detaches an inactive tab. In a browser it only lies behind, where it would be painted and take focus. */
      [style*='z-index: -1'] > [aria-hidden='true'] {
        content-visibility: hidden;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>

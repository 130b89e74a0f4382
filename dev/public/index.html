<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ridevane</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        overflow: hidden;
        background: #3a372f;
      }
      /* The transform keeps fixed-position sheets inside the phone-width body. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto !important;
        overflow: clip;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A covered screen keeps its layout, as on a phone. At zero size a list would draw every row. */
      #root [style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      input:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

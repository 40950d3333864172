<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>CiteClock</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        background: #dce3ec;
      }
      #root {
        display: flex;
        width: 100%;
        height: 100%;
      }
      @media (min-width: 500px) {
        #root {
          width: 390px;
          height: min(844px, 100% - 32px);
          border: 8px solid #0a1628;
          border-radius: 36px;
          overflow: hidden;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #2b3648;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

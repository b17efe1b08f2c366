<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Quibble</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0f0d16;
      }
      #root {
        display: flex;
      }
      /* A phone draws neither scroll bars nor a ring around the focused input. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A multiline input grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      /* A phone keeps `thumbColor` on a switch that is on. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
      @media (min-width: 1000px) {
        #root {
          max-width: 430px;
          margin: auto;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

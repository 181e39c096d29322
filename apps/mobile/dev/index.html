<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Eightcount</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100dvh;
        margin: 0;
        background: #ece7e1;
      }
      iframe {
        width: min(390px, 100vw);
        height: min(844px, 100dvh);
        border: 0;
      }
      @media (min-width: 480px) {
        iframe {
          height: min(844px, 100dvh - 32px);
          border-radius: 20px;
          outline: 5px solid #1a1614;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #2e2a27;
        }
      }
    </style>
  </head>
  <body>
    <!-- An iframe, because Modal mounts on document.body. -->
    <iframe title="Eightcount" src="/app.html" allow="camera; microphone; autoplay"></iframe>
  </body>
</html>

<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #1e3e5f;
      }
      #root {
        display: flex;
        flex: 1;
      }
    </style>
  </head>
  <body>
    <noscript style="color: white">Leasemoor needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

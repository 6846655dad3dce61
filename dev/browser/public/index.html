<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Care Habit</title>
    <link rel="icon" href="/icon.svg" />
    <style>
      @font-face {
        font-family: Literata-Medium;
        src: url(/fonts/Literata-Medium.ttf);
      }
      /* Linux has no phone system font. Inter, where installed, takes a name in the font stack. */
      @font-face {
        font-family: 'Segoe UI';
        font-weight: 400;
        src: local('Inter-Regular'), local('Segoe UI');
      }
      @font-face {
        font-family: 'Segoe UI';
        font-weight: 500;
        src: local('Inter-Medium'), local('Segoe UI');
      }
      @font-face {
        font-family: 'Segoe UI';
        font-weight: 600;
        src: local('Inter-SemiBold'), local('Segoe UI Semibold');
      }
      body {
        display: flex;
        height: 100dvh;
        margin: 0;
        overflow: hidden;
        background: light-dark(#d9d2c7, #0b0e0f);
        font-family: system-ui, sans-serif;
      }
      #root {
        display: flex;
        width: 100%;
        overflow: clip;
        background: light-dark(#faf6f0, #14191b);
      }
      #status {
        margin: auto;
        padding: 32px;
        text-align: center;
      }
      /* Phones draw no focus outline, and break Korean between words. */
      input,
      textarea {
        outline: none;
        field-sizing: content;
      }
      :lang(ko) {
        word-break: keep-all;
      }
      @media (min-width: 600px) and (pointer: fine) {
        #root {
          width: 390px;
          height: min(844px, 100dvh);
          margin: auto;
          border-radius: 32px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"><p id="status">Building the app. The first build takes about a minute.</p></div>
    <script type="module">
      // Imported by the page, because Metro cannot bundle the package's `import.meta`.
      import initializeSqlite from '/index.mjs';

      addEventListener('error', ({ message }) => {
        document.getElementById('status')?.replaceChildren(message);
      });
      globalThis.sqlite = await initializeSqlite();

      const isProduction = new URLSearchParams(location.search).has('production');
      const script = document.createElement('script');
      script.src = `/dev/browser/index.bundle?platform=web&dev=${!isProduction}&minify=${isProduction}`;
      document.body.append(script);
    </script>
  </body>
</html>

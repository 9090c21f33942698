<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sizerun preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/assets/src/assets/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-Medium;
        src: url(/assets/src/assets/fonts/Inter-Medium.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/assets/src/assets/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Inter-Bold;
        src: url(/assets/src/assets/fonts/Inter-Bold.ttf);
      }
      /* Inter has no Chinese glyphs, and a browser's fallback ignores the weight of the font file. */
      @font-face {
        font-family: Inter-SemiBold;
        src: local('PingFang SC Semibold'), local('Noto Sans CJK SC Bold');
        unicode-range: U+3000-9FFF, U+FF00-FFEF;
      }
      @font-face {
        font-family: Inter-Bold;
        src: local('PingFang SC Semibold'), local('Noto Sans CJK SC Bold');
        unicode-range: U+3000-9FFF, U+FF00-FFEF;
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
      }
      #root {
        display: flex;
      }
      /* A phone draws neither scroll bar tracks nor a focus ring inside text fields. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // Tests add `production` to the address, to run the same code as a release build.
      const isDevelopment = !new URLSearchParams(location.search).has('production');
      const script = document.createElement('script');
      script.src = `/dev/index.bundle?platform=web&dev=${isDevelopment}&minify=false`;
      document.body.append(script);
    </script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <!-- Keeps the browser from requesting an icon. -->
    <link rel="icon" href="data:," />
    <title>All One</title>
    <script type="module" src="/activate-release.js"></script>
  </head>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Buckram preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./panel.css" />
  </head>
  <body>
    <div class="phone">
      <iframe title="Buckram" src="./phone.html"></iframe>
    </div>
    <form>
      <h1>Buckram preview</h1>
      <fieldset>
        <legend>This phone</legend>
        <label><input type="checkbox" name="isOffline" /> Offline</label>
        <label
          ><input type="checkbox" name="isCameraDenied" /> Deny camera</label
        >
        <label
          ><input type="checkbox" name="isLocationDenied" /> Deny
          location</label
        >
      </fieldset>
      <fieldset>
        <legend>Barcode for the open scanner</legend>
        <input
          name="barcode"
          aria-label="Barcode"
          value="8941100000011"
        /><button>Scan</button>
      </fieldset>
      <fieldset>
        <legend>Photo for the camera and gallery</legend>
        <input type="file" name="photo" aria-label="Photo" accept="image/*" />
      </fieldset>
      <fieldset>
        <legend>Test logins</legend>
        <pre></pre>
      </fieldset>
    </form>
    <script type="module" src="./panel.js"></script>
  </body>
</html>

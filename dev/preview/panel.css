body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: center;
  gap: 40px;
  min-height: 100vh;
  margin: 0;
  background: #dce3ee;
  color: #111827;
  font:
    15px Outfit-Regular,
    sans-serif;
}
.phone {
  padding: 24px 10px;
  border-radius: 36px;
  background: #111827;
}
iframe {
  display: block;
  width: 390px;
  height: clamp(640px, 100vh - 64px, 844px);
  border: 0;
  border-radius: 14px;
  background: #fff;
}
form {
  display: grid;
  gap: 16px;
  width: 360px;
}
h1 {
  margin: 0;
  font: 24px Outfit-Bold;
}
fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
  margin: 0;
  padding: 16px;
  border: 0;
  border-radius: 12px;
  background: #fff;
}
legend {
  float: left;
  width: 100%;
  padding: 0;
  font-family: Outfit-SemiBold;
}
pre {
  margin: 0;
  line-height: 1.6;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  max-width: 640px;
  margin: 0 auto;
}
#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: Canvas;
}

body {
  display: flex;
  justify-content: center;
  gap: 32px;
  box-sizing: border-box;
  height: 100vh;
  margin: 0;
  padding: 24px;
  background: #e8e4dd;
  color: #1b1a18;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
#phone {
  flex: none;
  width: 390px;
  height: 844px;
  max-height: calc(100vh - 68px);
  border: 10px solid #16181c;
  border-radius: 52px;
  background: #fff;
}
#panel {
  width: 440px;
  overflow-y: auto;
}
section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #fff;
}
h2 {
  margin: 0;
  font-size: 15px;
}
ul {
  max-height: 170px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
li {
  padding: 3px 0;
  overflow-wrap: anywhere;
}
small {
  color: #665f56;
}
.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 8px;
}
button,
select,
input:not([type='checkbox'], [type='range']) {
  padding: 6px 10px;
  border: 1px solid #d9d2c7;
  border-radius: 10px;
  background: #f7f4ef;
  font: inherit;
}
button {
  cursor: pointer;
}

<!doctype html>
<html lang="{{.Language}}">
  <body style="margin: 0; padding: 32px 16px; background: #f6f5fa; font-family: sans-serif">
    <div style="max-width: 420px; margin: auto; padding: 32px; background: #fff; color: #17141f">
      <p style="margin: 0; font-size: 22px; font-weight: bold; color: #156c76">Quibble</p>
      <p style="font-size: 16px; line-height: 24px">{{.Instruction}}</p>
      <p style="margin: 24px 0; font-size: 36px; letter-spacing: 8px"><b>{{.Code}}</b></p>
      <p style="margin: 0; font-size: 14px; line-height: 20px; color: #524e68">{{.Footer}}</p>
    </div>
  </body>
</html>

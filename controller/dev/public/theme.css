@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('/fonts/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('/fonts/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('/fonts/700Bold/Inter_700Bold.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f6f7f9, #0c0d10);
  --surface: light-dark(#ffffff, #16181d);
  --surface-muted: light-dark(#eceef2, #22252c);
  --border: light-dark(#e2e6eb, #272a32);
  --input-border: light-dark(#8590a2, #667085);
  --text: light-dark(#0f172a, #f1f5f9);
  --text-secondary: light-dark(#556074, #9aa6b8);
  --primary: #d43e00;
  --on-primary: #ffffff;
  --brand: #ed4b00;
}

[data-tone='success'] {
  color: light-dark(#066046, #4ade80);
  background: light-dark(#dcf5ea, #12291d);
}
[data-tone='warning'] {
  color: light-dark(#8a4b08, #fbbf24);
  background: light-dark(#fdf0d3, #30250e);
}
[data-tone='danger'] {
  color: light-dark(#b42318, #fb8a84);
  background: light-dark(#fde8e6, #351a1b);
}

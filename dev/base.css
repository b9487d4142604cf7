@import '../global.css';

@font-face {
  font-family: 'Figtree';
  font-weight: 400;
  src: url('/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: 'Figtree';
  font-weight: 600;
  src: url('/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: 'Figtree';
  font-weight: 700;
  src: url('/fonts/Figtree-Bold.ttf');
}

@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 700;
  src: url('/fonts/BricolageGrotesque-Bold.ttf');
}

@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 800;
  src: url('/fonts/BricolageGrotesque-ExtraBold.ttf');
}

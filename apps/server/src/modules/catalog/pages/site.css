@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: swap;
  src: url('Fraunces-SemiBold.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 400;
  font-display: swap;
  src: url('Figtree-Regular.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 600;
  font-display: swap;
  src: url('Figtree-SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: #ffffff;
  --surface-variant: #f6f3f0;
  --text-primary: #1a1614;
  --text-secondary: #675f59;
  --primary: #d4340f;
  --on-primary: #ffffff;
  --primary-container: #ffefe9;
  --on-primary-container: #a82808;
  --error: #b3123a;
  --error-container: #fdecf0;
  --border: #e8e3de;
  --border-strong: #8f8780;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #131110;
    --surface-variant: #272321;
    --text-primary: #f7f3ef;
    --text-secondary: #b5aca5;
    --primary: #ff7048;
    --on-primary: #1f0a03;
    --primary-container: #3a1b11;
    --on-primary-container: #ffb49c;
    --error: #ff93a8;
    --error-container: #3b1720;
    --border: #35302d;
    --border-strong: #7c746d;
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 1080px;
  min-height: 100vh;
  margin: 0 auto;
  padding: 0 20px;
  background: var(--background);
  color: var(--text-primary);
  font:
    1rem/1.44 Figtree,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  flex: 1;
  padding-bottom: 48px;
}
h1,
h2,
.site-header,
.title {
  font:
    600 1.3125rem/1.24 Fraunces,
    serif;
  letter-spacing: -0.02em;
}
h1 {
  font-size: clamp(1.875rem, 4vw, 2.75rem);
  line-height: 1.12;
  text-wrap: balance;
  letter-spacing: -0.028em;
}
strong,
label {
  font-weight: 600;
}
a {
  color: inherit;
}
:focus-visible {
  outline: 2px solid var(--text-primary);
  outline-offset: 2px;
}

.site-header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: clamp(14px, 3vw, 32px) 0;
}
.site-header img {
  border-radius: 9px;
}
.site-footer {
  display: flex;
  align-items: center;
  gap: 16px;
  border-top: 1px solid var(--border);
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.site-footer p {
  flex: 1;
}
.site-footer a {
  padding: 20px 0;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.narrow {
  max-width: 440px;
  margin: 4vh auto 0;
}
.secondary {
  color: var(--text-secondary);
}
.notice {
  padding: 11px 14px;
  border-radius: 14px;
  background: var(--surface-variant);
  font-size: 0.875rem;
  font-weight: 600;
}
.notice.error {
  background: var(--error-container);
  color: var(--error);
}

label {
  display: grid;
  gap: 6px;
  font-size: 0.875rem;
}
input {
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border-strong);
  border-radius: 14px;
  background: none;
  color: inherit;
  font:
    1rem Figtree,
    sans-serif;
}
.button {
  display: grid;
  place-items: center;
  min-height: 54px;
  padding: 6px 26px;
  border: 0;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font:
    600 1.0625rem Figtree,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.94);
}
.button.destructive {
  background: var(--error);
  color: var(--background);
}

/* Class and instructor pages */
small {
  display: block;
  color: var(--text-secondary);
  font-size: 0.875rem;
}
hgroup {
  display: grid;
  gap: 6px;
}
article a {
  text-decoration: none;
}
article a:hover p strong {
  text-decoration: underline;
}
.columns {
  display: grid;
  align-items: start;
  gap: 20px;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.row > p,
.row > hgroup {
  flex: 1;
}
.cover {
  width: 100%;
  aspect-ratio: 5 / 4;
  border-radius: 28px;
  background: var(--surface-variant);
  object-fit: cover;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5em;
  height: 2.5em;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--on-primary-container);
  font-size: 1.2rem;
  font-weight: 600;
  object-fit: cover;
}
.style-name {
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 600;
}
.user-text {
  white-space: pre-line;
}
.facts {
  display: grid;
  grid-template-columns: repeat(3, auto);
}
.facts p + p {
  padding-left: 20px;
  border-left: 1px solid var(--border);
}
.instructor-row {
  padding: 14px 0;
  border-block: 1px solid var(--border);
}
.action-bar {
  position: sticky;
  bottom: 0;
  padding: 12px 0;
  border-top: 1px solid var(--border);
  background: var(--background);
}
.profile {
  gap: 32px;
}
.profile .avatar {
  font-size: 2.4rem;
}
.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.tags span {
  padding: 4px 10px;
  border-radius: 999px;
  background: var(--surface-variant);
  font-size: 0.75rem;
  font-weight: 600;
}
.class-cards {
  display: grid;
  gap: 12px;
}
.class-card {
  display: grid;
  grid-template-columns: 64px 1fr auto;
  align-items: center;
  gap: 12px;
}
.class-card img {
  width: 100%;
  aspect-ratio: 1;
  border-radius: 14px;
  object-fit: cover;
}

@media (min-width: 800px) {
  .columns {
    grid-template-columns: 6fr 5fr;
    gap: 56px;
  }
  .columns > .cover {
    position: sticky;
    top: 24px;
    aspect-ratio: 1;
  }
  .profile {
    grid-template-columns: 4fr 7fr;
  }
  .profile-header {
    flex-direction: column-reverse;
    align-items: start;
    gap: 20px;
  }
  .class-cards {
    grid-template-columns: 1fr 1fr;
    gap: 28px 24px;
  }
  .class-card {
    grid-template-columns: 1fr auto;
    align-content: start;
    align-items: start;
  }
  .class-card img {
    grid-column: 1 / -1;
    aspect-ratio: 3 / 2;
    border-radius: 20px;
  }
}

body {
  display: grid;
  grid-template-columns: minmax(0, 420px);
  place-content: center;
  padding: 32px 24px;
  text-align: center;
  overflow-wrap: break-word;
}

.question {
  margin: 8px 0 24px;
  text-wrap: balance;
}

.card {
  margin-top: 24px;
  padding: 16px;
  text-align: start;
}

.label {
  margin-bottom: 4px;
}

.card p + .label {
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

.illustration {
  display: grid;
  justify-items: center;
  margin-bottom: 24px;
}

.illustration::after {
  content: '';
  width: 85%;
  height: 1px;
  margin-top: 16px;
  background: linear-gradient(to right, transparent, var(--accent), transparent);
}

.paper {
  grid-area: 1 / 1;
  width: 140px;
  height: 176px;
  padding: 25px 12px;
  border-radius: 6px;
  background: repeating-linear-gradient(var(--paper) 0 21px, var(--paper-rule) 21px 22px);
  box-shadow: 0 0 56px var(--accent-glow);
  color: var(--ink);
  font:
    500 19px / 22px 'Caveat',
    cursive;
  text-align: start;
  transform: rotate(3deg);
}

.paper:first-child {
  opacity: 0.4;
  transform: translateX(-20px) rotate(-9deg);
}

/* On a short screen the button stays visible without scrolling. */
@media (max-height: 480px) {
  .illustration {
    display: none;
  }
}

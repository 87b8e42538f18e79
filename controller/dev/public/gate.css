.gate {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.gate > header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.gate figure {
  position: relative;
  overflow: hidden;
  border-radius: 14px;
  background: var(--background);
}
.gate svg {
  display: block;
  padding-top: 44px;
  overflow: visible;
}
.gate figcaption {
  position: absolute;
  top: 12px;
  right: 16px;
  display: grid;
  text-align: right;
}
.road {
  fill: var(--surface-muted);
}
.road-marking {
  stroke: var(--input-border);
  stroke-width: 2;
  stroke-dasharray: 16 12;
  opacity: 0.5;
}
.post {
  fill: var(--text-secondary);
}
.pivot {
  fill: var(--background);
}
.lamp {
  fill: #fb8a84;
  stroke: var(--background);
  stroke-width: 2;
}
.arm {
  transform-origin: 109px 107px;
  transition: transform 300ms ease-in-out;
}
.arm-body {
  fill: var(--brand);
}
.arm-stripes {
  stroke: var(--on-primary);
  stroke-width: 7;
  stroke-dasharray: 14 14;
}
.is-open .arm {
  transform: rotate(-72deg);
}
.is-open .lamp {
  fill: #4ade80;
}

.pairing {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
}
.pairing div {
  display: grid;
  flex: 1 1 170px;
  gap: 4px;
}
.pairing img {
  border: 1px solid var(--border);
  border-radius: 12px;
}
.pairing-code {
  font-size: 28px;
  font-weight: 700;
  line-height: 34px;
  font-variant-numeric: tabular-nums;
  user-select: all;
}

.gate form {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: end;
  gap: 8px;
}
.gate form label {
  display: grid;
  gap: 8px;
}
.gate output {
  grid-column: 1 / -1;
}

.switches {
  margin: auto 0 -12px;
}
.switches label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 0;
  border-top: 1px solid var(--border);
  font-weight: 600;
  cursor: pointer;
}
.switches .caption {
  display: block;
}

import { BRAND_COLORS as colors } from "../../lib/brand-colors.ts";
import type { Html } from "../../lib/html.ts";

/** Extends the style sheet of `renderPage`. A `tone-*` class colours the badges and scores in it. */
export const SHARE_STYLE_SHEET: Html = {
  markup: `
    :root { --secondary: ${colors.secondaryText}; --high: ${colors.high}; --medium: ${colors.medium}; --low: ${colors.low}; --mono: ui-monospace, Menlo, Consolas, monospace; }
    @media (prefers-color-scheme: dark) {
      :root { --secondary: #A3A79F; --high: #FFA65C; --medium: #E3C34F; --low: #8DB8FF; }
    }
    .tone-critical { --tone: var(--critical); }
    .tone-high { --tone: var(--high); }
    .tone-medium { --tone: var(--medium); }
    .tone-low { --tone: var(--low); }
    .tone-unknown { --tone: var(--secondary); }
    .overline { display: flex; flex-wrap: wrap; align-items: center; gap: 6px; margin-top: 28px; }
    .overline + h1 { margin-top: 10px; font-size: clamp(24px, 7vw, 32px); }
    h2 { margin: 24px 0 8px; color: var(--secondary); font-size: 12px; letter-spacing: 0.06em; text-transform: uppercase; }
    h3 { margin: 0; font-size: 16px; }
    small, .summary { color: var(--secondary); }
    small { display: block; font-size: 13px; }
    code { font: 12px/1.5 var(--mono); font-variant-ligatures: none; }
    .badge, .notice { background: color-mix(in srgb, var(--tone) 12%, transparent); }
    .badge { padding: 2px 10px; border-radius: 99px; color: var(--tone); font-size: 13px; font-weight: 600; white-space: nowrap; }
    .badge.kev { background: var(--text); color: var(--page); }
    .notice { margin: 14px 0; padding: 12px; border-radius: 14px; font-size: 15px; }
    .notice h3 { color: var(--tone); }
    .notice p { margin: 4px 0; }
    .actions { display: flex; flex-wrap: wrap; gap: 8px; margin: 20px 0; }
    .actions a { flex: 1 1 200px; box-sizing: border-box; padding: 14px; border-radius: 14px; background: var(--card); font-weight: 600; text-align: center; text-decoration: none; }
    .actions a:first-child { background: var(--accent); color: var(--on-accent); }
    a:active { opacity: 0.7; }
    section { margin: 8px 0; }
    section > :last-child { margin-bottom: 0; }
    section h2 { margin: 16px 0 4px; }
    .cve-id { display: block; margin: -10px 0 0; padding: 10px 0; font: 600 16px/1.5 var(--mono); text-decoration: none; }
    .scores { display: grid; grid-template-columns: 1fr 1fr; gap: 14px; margin: 0 0 10px; }
    .scores dt { color: var(--secondary); font-size: 12px; font-weight: 600; letter-spacing: 0.04em; }
    .scores dd { margin: 0; }
    .scores b { display: block; color: var(--tone, var(--text)); font-size: 32px; line-height: 42px; font-variant-numeric: tabular-nums; }
    .scores .unscored { color: var(--secondary); font-size: 16px; }
    .bar { height: 6px; margin: 2px 0 8px; overflow: hidden; border-radius: 3px; background: var(--fill); }
    .bar div { height: 100%; border-radius: 3px; background: var(--tone, var(--accent)); }
    .fixes { width: 100%; border-collapse: collapse; overflow-wrap: anywhere; }
    .fixes th { padding: 0 0 6px; border-bottom: 1px solid var(--fill); color: var(--secondary); font-size: 12px; letter-spacing: 0.04em; text-align: left; text-transform: uppercase; }
    .fixes td { padding: 2px 0; vertical-align: bottom; }
    .fixes b { display: block; margin-top: 6px; font-size: 15px; }
    .fixes tr > :last-child { width: 42%; padding-left: 12px; text-align: right; }
    .fixes td:last-child code { color: var(--accent); font-weight: 600; }
    .advisory { margin: 14px 0; }
    .advisory a { display: block; padding: 12px; border-radius: 14px; background: color-mix(in srgb, var(--accent) 12%, transparent); font-weight: 600; text-align: center; text-decoration: none; }
    .guidance { margin: 0; font-size: 15px; white-space: pre-line; }
    :is(.fixes, .guidance, small) + .scores { margin-top: 20px; }
    summary { margin: -6px 0 -10px; padding: 10px 0; font-weight: 600; cursor: pointer; }
    .links a { display: inline-block; padding: 10px 16px 10px 0; }
    li a { display: block; color: inherit; font-weight: 600; text-decoration: none; }
    li small { font-weight: 400; }
    footer { margin-top: 32px; }
    footer small { margin-top: 8px; }
    footer a { display: inline-block; padding: 12px 16px 12px 0; }`,
};

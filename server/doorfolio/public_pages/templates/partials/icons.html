<svg class="icon-sprite">
  <symbol id="icon-area" viewBox="0 0 24 24"><rect x="3.5" y="3.5" width="17" height="17" rx="3"/><path d="M8 12v4h4m4-4V8h-4m-4 8 8-8"/></symbol>
  <symbol id="icon-bathroom" viewBox="0 0 24 24"><path d="M2.5 12h19M4 12v2a4 4 0 0 0 4 4h8a4 4 0 0 0 4-4v-2M6 12V6.5a2.5 2.5 0 0 1 5 0M7 18l-1 2m11-2 1 2"/></symbol>
  <symbol id="icon-bedroom" viewBox="0 0 24 24"><path d="M3 19v-5a3 3 0 0 1 3-3h12a3 3 0 0 1 3 3v5M3 16.5h18M5 11V7a2 2 0 0 1 2-2h10a2 2 0 0 1 2 2v4m-7 0V8.5"/></symbol>
  <symbol id="icon-check" viewBox="0 0 24 24"><path d="m5 13 4.5 4.5L19 7"/></symbol>
  <symbol id="icon-close" viewBox="0 0 24 24"><path d="m6 6 12 12m0-12L6 18"/></symbol>
  <symbol id="icon-heart" viewBox="0 0 24 24"><path d="M12 20c-4-2.6-8.5-6-8.5-10.5A4.6 4.6 0 0 1 12 7a4.6 4.6 0 0 1 8.5 2.5C20.5 14 16 17.4 12 20z"/></symbol>
  <symbol id="icon-home" viewBox="0 0 24 24"><path d="m3 11 9-7.5 9 7.5M5.5 9.5V20h13V9.5M10 20v-4.5a2 2 0 0 1 4 0V20"/></symbol>
  <symbol id="icon-location" viewBox="0 0 24 24"><path d="M12 21c-3.5-3.5-6.5-7-6.5-11a6.5 6.5 0 0 1 13 0c0 4-3 7.5-6.5 11z"/><circle cx="12" cy="10" r="2.2"/></symbol>
  <symbol id="icon-message" viewBox="0 0 24 24"><rect x="3" y="5" width="18" height="14" rx="3"/><path d="m6.5 9 5.5 4 5.5-4"/></symbol>
  <symbol id="icon-next" viewBox="0 0 24 24"><path d="m9.5 6 6 6-6 6"/></symbol>
  <symbol id="icon-parking" viewBox="0 0 24 24"><rect x="3" y="10.5" width="18" height="6.5" rx="2"/><path d="m5 10.5 1.6-4.2A2 2 0 0 1 8.5 5h7a2 2 0 0 1 1.9 1.3l1.6 4.2M6 17v2m12-2v2M6.5 13.75H8m8 0h1.5"/></symbol>
  <symbol id="icon-phone" viewBox="0 0 24 24"><path id="handset" d="M5.5 4h3l1.7 4.3L8 10a12 12 0 0 0 6 6l1.7-2.2 4.3 1.7v3a1.5 1.5 0 0 1-1.6 1.5A15.5 15.5 0 0 1 4 5.6 1.5 1.5 0 0 1 5.5 4z"/></symbol>
  <symbol id="icon-previous" viewBox="0 0 24 24"><path d="m14.5 6-6 6 6 6"/></symbol>
  <symbol id="icon-share" viewBox="0 0 24 24"><path d="M12 14.5v-11M8 7l4-3.5L16 7M5 12v6a2.5 2.5 0 0 0 2.5 2.5h9A2.5 2.5 0 0 0 19 18v-6"/></symbol>
  <symbol id="icon-whatsapp" viewBox="0 0 24 24"><path d="m2.8 21.2 1.3-4.7a9.2 9.2 0 1 1 3.5 3.5z"/><use href="#handset" fill="currentColor" stroke="none" transform="translate(5.5 5.3) scale(.55)"/></symbol>
</svg>

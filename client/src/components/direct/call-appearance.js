const APPEARANCES = {
  direct: { icon: 'user', tone: 'accent', gradient: 'primary', haloName: 'primary' },
  adminCall: { icon: 'shield', tone: 'warning', gradient: 'transmitting', haloName: 'transmitting' },
};

/** Returns the label, icon and colours that tell an admin call from a direct talk. */
export function getCallAppearance(kind, t) {
  const label = kind === 'adminCall' ? t('direct.kind.adminCall') : t('direct.kind.direct');
  return { ...APPEARANCES[kind], label };
}

/** Returns the line under the other party's name while `call` rings. */
export function getRingingText({ isIncoming, kind }, t) {
  if (!isIncoming) return t('direct.ringing');
  return kind === 'adminCall' ? t('direct.incoming.adminCall') : t('direct.incoming.direct');
}

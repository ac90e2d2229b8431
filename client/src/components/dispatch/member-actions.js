import { useLayoutEffect, useMemo, useRef, useState } from 'react';

import { MemberActionsSheet } from '~/components/dispatch/member-actions-sheet';
import { MemberActionsContext } from '~/contexts/member-actions-context';
import { useStartDirectTalk } from '~/hooks/use-start-direct-talk';

/** Gives the rows and cards inside it their actions on `entries`, and shows the sheet that those open. */
export function MemberActions({ entries, children }) {
  const { startDirectTalk } = useStartDirectTalk();
  const [target, setTarget] = useState(null);
  const targetEntry = target && entries.find(({ userId }) => userId === target.userId);
  if (target && !targetEntry) setTarget(null);

  // The actions never change, so that a location fix renders only its own row.
  const startDirectTalkRef = useRef(startDirectTalk);
  useLayoutEffect(() => {
    startDirectTalkRef.current = startDirectTalk;
  });
  const actions = useMemo(
    () => ({
      startAdminCall: (userId) => startDirectTalkRef.current({ userId, kind: 'adminCall' }),
      openMenu: (userId) => setTarget({ userId, isMoving: false }),
      openMove: (userId) => setTarget({ userId, isMoving: true }),
    }),
    [],
  );

  return (
    <MemberActionsContext value={actions}>
      {children}
      {targetEntry ? (
        <MemberActionsSheet entry={targetEntry} isMoving={target.isMoving} onClose={() => setTarget(null)} />
      ) : null}
    </MemberActionsContext>
  );
}

import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { tagReportsWith } from '@/services/crashReports';
import { FlushStoreContext, KeptStateContext, resumeSession, useAppSelector } from '@/store';
import { openStore, type OpenStore } from '@/store/createStore';
import { backgroundTasks, keptStates } from './extensions';
import { watchDevice } from './watchDevice';

function BackgroundTasks(): ReactNode {
  const user = useAppSelector(({ session }) => session.user);
  useEffect(() => tagReportsWith(user?.role), [user?.role]);
  if (!user || user.role === 'newcomer') return null;
  return backgroundTasks.map((Task, index) => <Task key={`${user.id}-${index}`} />);
}

/** Draws nothing until the saved state is read and it is known who is signed in. */
export function StoreProvider({ children }: PropsWithChildren): ReactNode {
  const [opened, setOpened] = useState<OpenStore>();
  useEffect(() => {
    void openStore(keptStates).then(async (fresh) => {
      await fresh.store.dispatch(resumeSession());
      setOpened(fresh);
    });
  }, []);
  useEffect(() => opened && watchDevice(opened), [opened]);

  if (!opened) return null;
  return (
    <Provider store={opened.store}>
      <KeptStateContext value={keptStates}>
        <FlushStoreContext value={opened.persistor.flush}>
          {children}
          <BackgroundTasks />
        </FlushStoreContext>
      </KeptStateContext>
    </Provider>
  );
}

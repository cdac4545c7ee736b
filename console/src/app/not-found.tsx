import { Brand } from '@/ui/Brand';

export default function NotFound() {
  return (
    <main className="grid min-h-dvh place-content-center justify-items-center gap-3 p-5 text-center font-phone">
      <title>No such page</title>
      <Brand />
      <h1 className="mt-3 text-2xl font-bold">There is no page at this address</h1>
      <p className="text-muted">The link may have been cut short. Open it again from where you got it.</p>
      <p lang="bn" className="text-muted">
        এই ঠিকানায় কোনো পাতা নেই। লিংকটি যেখানে পেয়েছেন, সেখান থেকে আবার খুলুন।
      </p>
    </main>
  );
}

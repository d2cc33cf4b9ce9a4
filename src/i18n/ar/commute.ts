export const commute = {
  home: {
    name: 'البيت',
    aliases: ['بيتي', 'المنزل', 'منزلي', 'السكن', 'home', 'my home', 'my house'],
    add: 'أضف عنوان البيت',
    question: 'أين بيتك؟',
    assign: 'هذا بيتي',
    saved: 'حُفظ عنوان البيت',
    suggestLearned: 'تعرّفنا على بيتك من زياراتك. هل نحفظه هنا؟',
    suggestFavourite: 'في مفضلتك «{{name}}». هل نجعله عنوان البيت؟',
  },
  work: {
    name: 'العمل',
    aliases: ['عملي', 'الدوام', 'دوامي', 'الشغل', 'شغلي', 'المكتب', 'مكتبي', 'work', 'my work', 'office', 'my office'],
    add: 'أضف عنوان العمل',
    question: 'أين عملك؟',
    assign: 'هذا مكان عملي',
    saved: 'حُفظ عنوان العمل',
    suggestLearned: 'تعرّفنا على مكان عملك من زياراتك. هل نحفظه هنا؟',
    suggestFavourite: 'في مفضلتك «{{name}}». هل نجعله عنوان العمل؟',
  },
  assignHint: 'يظهر أولًا في البحث والمفضلة، ويبقى إن مسحت بيانات التعلّم',
} as const;

# The topics that verbs are grouped by, in the order they are shown.

- { id: basics, name: Basics }
- { id: daily, name: Home & Routine }
- { id: food, name: Food & Drink }
- { id: shopping, name: Shopping }
- { id: travel, name: Travel & Holidays }
- { id: work, name: Work }
- { id: school, name: School & Study }
- { id: leisure, name: Sport & Hobbies }
- { id: people, name: Family & Friends }
- { id: talking, name: Communication }
- { id: feelings, name: Thoughts & Feelings }
- { id: health, name: Body & Health }

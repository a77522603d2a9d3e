appId: app.smultron
name: Post, reopen and delete a review
env:
  PLACE_ID: vickleby
---
- runFlow: ../subflows/signIn.yaml
- runFlow: ../subflows/openPlace.yaml
- scrollUntilVisible:
    element: Write review
    centerElement: true
- tapOn: Write review
- tapOn: 4 stars
- tapOn:
    text: Your review \(optional\)
    index: 1
- inputText: Worth the drive
- hideKeyboard
- tapOn: Post review
- assertVisible: Thanks! Your review is posted.
- scrollUntilVisible:
    element: Edit your review
    centerElement: true
- tapOn: Edit your review
- assertVisible: Worth the drive
- tapOn: Delete review
- tapOn:
    text: Delete
    below: Your stars and text will be gone for good.
- assertVisible: Your review is deleted.


    // A deleted post has the kind 'deleted', and a session card without entries has nothing to show.
    function canReadPost(post) {
      return (post.kind == 'win' || (post.kind == 'session' && post.entries.size() > 0))
        && (isOwner(post.authorId)
          || (!post.hidden && canViewUser(post.authorId) && (post.visibility == 'public' || isBuddy(post.authorId))));
    }

    match /posts/{postId} {
      function getPost() {
        return get(/databases/$(database)/documents/posts/$(postId)).data;
      }

      function canReactToPost() {
        return canReadPost(getPost()) && !getPost().hidden;
      }

      // The id's prefix keeps a user from taking another user's id or the id of a session card.
      function isValidWin(data) {
        return postId.matches(request.auth.uid + '_win-[A-Za-z0-9-]{1,64}')
          && hasExactFields(data, ['authorId', 'kind', 'text', 'recordingId', 'recordingPreview', 'visibility',
            'hidden', 'createdAt'])
          && data.kind == 'win'
          && isText(data.text, 280)
          && isOptionalId(data.recordingId)
          && data.recordingPreview == null
          && data.visibility in ['buddies', 'public']
          && data.hidden == false
          && data.createdAt == request.time;
      }

      allow get: if canReadPost(resource.data);
      // The public wins on a profile.
      allow list: if resource.data.visibility == 'public' && resource.data.hidden == false
        && canViewUser(resource.data.authorId);
      allow create: if isOwner(request.resource.data.authorId) && isValidWin(request.resource.data);

      match /cheers/{uid} {
        allow get, delete: if isOwner(uid);
        // A count is a list query, so only the post's author knows it.
        allow list: if isOwner(getPost().authorId);
        allow create, update: if isOwner(uid) && canReactToPost() && getPost().authorId != uid
          && request.resource.data == {'userId': uid, 'createdAt': request.time};
      }

      match /comments/{commentId} {
        function isValidComment(data) {
          return isId(commentId)
            && hasExactFields(data, ['authorId', 'text', 'createdAt'])
            && isText(data.text, 500)
            && data.createdAt == request.time;
        }

        allow read: if canReadPost(getPost());
        allow create: if isOwner(request.resource.data.authorId) && canReactToPost()
          && isValidComment(request.resource.data);
      }
    }

    match /users/{uid}/feed/{pointerId} {
      allow read: if isOwner(uid);
    }

    match /practicingNow/{uid} {
      allow get: if canViewUser(uid) && isBuddy(uid);
    }

    match /users/{uid}/practicingBuddies/{buddyId} {
      allow read: if isOwner(uid);
    }

    match /reportedTargets/{uid} {
      allow get: if isOwner(uid);
    }
